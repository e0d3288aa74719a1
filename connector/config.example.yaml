# The Foyer connector's configuration. Check a copy with:
#   node connector/dist/index.js --config <file> --check
# It holds every device password, so make it readable only by the connector's user.
# Put a value in single quotes if it contains punctuation.

backendUrl: https://foyer.example.com
# Both are printed by `npm run cli -- provision-controller`.
serial: FC-1001
secret: '<controller secret>'

# This computer's fixed IPv4 address on the devices' network. SIP, RTP and action URLs use it.
lanAddress: 192.168.1.10

# stateDirectory: /var/lib/foyer-connector
# How long a door may stay open before it raises an alarm.
# heldOpenSeconds: 60
# Restricts media between the connector and phones to one local address.
# mediaAddress: 192.168.1.10

# Every section below is optional.

# A relay number, 1 to 8, identifies an entrance. It is chosen in the app's entrance form.
#
# Every HTTP device (relay, camera or panel snapshot) accepts these keys:
#   username        default: admin
#   password        omit it if the device has none
#   authentication  digest (default) or basic
#   certificate     the path of the device's self-signed certificate, for an https:// URL
relays:
  - relay: 1
    type: 2n # 2n, akuvox, dahua, hikvision, shelly or url
    url: http://192.168.1.21
    output: 1 # The device's own switch, relay or door number. Shelly counts from 0.
    username: foyer
    password: '<device password>'

  # DoorBird. The pulse length is set on the device.
  - relay: 2
    type: url
    url: http://192.168.1.22
    authentication: basic
    username: abcdef0001
    password: '<device password>'
    pulsePath: /bha-api/open-door.cgi?r=1
    successPattern: '"RETURNCODE":\s*"1"' # A regular expression that the response must match.
    checkPath: /bha-api/info.cgi # Requested by tests. It must not open the door.

  # Axis. {milliseconds} or {seconds} is replaced with the entrance's pulse length.
  - relay: 3
    type: url
    url: http://192.168.1.23
    username: foyer
    password: '<device password>'
    pulsePath: /axis-cgi/io/port.cgi?action=2%3A%2F{milliseconds}%5C
    successPattern: '^$'
    checkPath: /axis-cgi/io/port.cgi?check=2

sip:
  tls:
    certificate: /etc/foyer/sip.crt
    key: /etc/foyer/sip.key
    # port: 5061
  # UDP and TCP. This port is open only if a panel has an unencryptedAddress.
  # port: 5060
  # minRtpPort: 20000
  # maxRtpPort: 20999

  # A panel dials a unit's dial code, or one of these two numbers, which no unit may have.
  receptionNumber: 0 # Calls with no unit.
  keypadNumber: 9999 # Accepts a PIN as DTMF.

  panels:
    # By default a panel must use TLS and SRTP.
    - name: Front door
      relay: 1
      username: front-door
      password: '<password>' # At least 12 characters: openssl rand -hex 8
      snapshot:
        url: http://192.168.1.21/api/camera/snapshot?width=640&height=480
        username: foyer
        password: '<device password>'

    - name: Side gate
      relay: 2
      username: side-gate
      password: '<password>'
      # Allows UDP, TCP and plain RTP, from this address only. Test reports show a warning.
      unencryptedAddress: 192.168.1.22
      # For a panel that calls without registering. Its calls are still authenticated.
      registers: false
      # For a panel that mishandles 183 Session Progress. Video then starts on answer.
      earlyMedia: false

# The ports in mediamtx.example.yml.
# mediaMtx:
#   apiPort: 9997
#   webrtcPort: 8889

cameras:
  - key: car-park # Identifies the camera. Changing it creates a new camera.
    name: Car park
    rtspUrl: rtsp://192.168.1.31/Streaming/Channels/102 # H.264 without B-frames.
    snapshotUrl: http://192.168.1.31/ISAPI/Streaming/channels/101/picture
    username: foyer
    password: '<device password>'

# A device reports a change by requesting
#   http://<lanAddress>:<port>/inputs/<key>/<on or off>?token=<token>
actionUrls:
  # port: 8095
  inputs:
    - key: front-door-contact
      name: Front door contact
      type: door # door (on when open), exit (a request-to-exit button), tamper or input
      relay: 1
      token: '<token>' # openssl rand -hex 16
      # inverted: true
