// baresip 1.0 binds its RTP sockets to every interface, and has no setting to change that.
// When preloaded, this library binds them to loopback.
#define _GNU_SOURCE
#include <netinet/in.h>
#include <sys/syscall.h>
#include <unistd.h>

int bind(int descriptor, const struct sockaddr *address, socklen_t length) {
  if (address->sa_family == AF_INET) {
    struct sockaddr_in loopback = *(const struct sockaddr_in *)address;
    loopback.sin_addr.s_addr = htonl(INADDR_LOOPBACK);
    return syscall(SYS_bind, descriptor, &loopback, sizeof loopback);
  }
  if (address->sa_family == AF_INET6) {
    struct sockaddr_in6 loopback = *(const struct sockaddr_in6 *)address;
    loopback.sin6_addr = in6addr_loopback;
    return syscall(SYS_bind, descriptor, &loopback, sizeof loopback);
  }
  return syscall(SYS_bind, descriptor, address, length);
}
