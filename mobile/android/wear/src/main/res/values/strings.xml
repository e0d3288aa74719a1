<resources>
    <string name="app_name">Foyer</string>
    <string name="channel_incoming_calls">Incoming calls</string>
    <string name="incoming_call">Incoming call</string>
    <string name="unlock">Unlock</string>
    <string name="unlock_at_site">Unlock · %1$s</string>
    <string name="decline">Decline</string>
    <string name="ok">OK</string>
    <string name="retry">Retry</string>
    <string name="signed_out_title">Signed out</string>
    <string name="signed_out_message">Sign in to Foyer on your phone.</string>
    <string name="no_favourites_title">No favourites yet</string>
    <string name="no_favourites_message">Press and hold an entrance in Foyer on your phone.</string>
    <string name="refresh_error_title">Can’t connect</string>
    <string name="unreachable_message">Your phone didn’t respond. Check that it’s nearby.</string>
</resources>
