# MediaMTX 1.17 for the Foyer connector, which adds its cameras through the control API.
# MediaMTX listens on every interface by default, and its API returns camera passwords:
# keep every address on 127.0.0.1, and disable any protocol that a later version adds.

logLevel: warn

authInternalUsers:
  - user: any
    ips: [127.0.0.1]
    permissions:
      - action: api
      - action: read

api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []

webrtc: true
webrtcAddress: 127.0.0.1:8889
webrtcAllowOrigins: []
webrtcLocalUDPAddress: 127.0.0.1:8189
webrtcIPsFromInterfaces: false
webrtcAdditionalHosts: [127.0.0.1]

# These are servers. Reading from RTSP cameras needs none of them.
rtsp: false
rtmp: false
hls: false
srt: false

paths: {}
