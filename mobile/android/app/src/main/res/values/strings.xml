<resources>
    <string name="app_name">Foyer</string>
    <string name="channel_incoming_calls">Incoming calls</string>
    <string name="channel_missed_calls">Missed calls</string>
    <string name="channel_ongoing_call">Call in progress</string>
    <string name="channel_push_connection">Ready for calls</string>
    <string name="push_notification_title">Listening for door calls</string>
    <string name="push_notification_text">Foyer rings even when it’s closed.</string>
</resources>
