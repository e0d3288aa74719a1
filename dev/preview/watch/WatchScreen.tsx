import type { WatchCall, WatchFavourite } from '@foyer/contract/watch';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { ENTRANCE_TYPES } from '../../../mobile/src/components/entrances/entranceLabels';
import type { IconName } from '../../../mobile/src/components/ui/Icon';
import { dismissResult, runCommand, useWatchStore, type CommandResult } from './watchStore';

function WatchIcon({ name, size = 20 }: { name: IconName; size?: number }): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color="inherit" />;
}

interface NoticeProps {
  icon: IconName;
  tone?: 'primary' | 'success' | 'error';
  children: ReactNode;
}

function Notice({ icon, tone = 'primary', children }: NoticeProps): ReactNode {
  return (
    <div className="notice" role="status">
      <span className={`icon-circle ${tone}`}>
        <WatchIcon name={icon} size={26} />
      </span>
      {children}
    </div>
  );
}

function ResultNotice({ isSuccess, message }: CommandResult): ReactNode {
  return isSuccess ? (
    <Notice icon="check-bold" tone="success">
      <h1>{message}</h1>
    </Notice>
  ) : (
    <Notice icon="alert" tone="error">
      <span>{message}</span>
      <button onClick={dismissResult}>OK</button>
    </Notice>
  );
}

function CallAlert({ id, entranceName, entranceType }: WatchCall): ReactNode {
  return (
    <div className="notice" role="alert">
      <small>
        <WatchIcon name={ENTRANCE_TYPES[entranceType].icon} size={14} /> Incoming call
      </small>
      <h1>{entranceName}</h1>
      <button className="filled" onClick={() => runCommand('unlockCall', id)}>
        <WatchIcon name="lock-open-variant" /> Unlock
      </button>
      <button className="error" onClick={() => runCommand('declineCall', id)}>
        <WatchIcon name="phone-hangup" /> Decline
      </button>
    </div>
  );
}

function FavouriteButton({ id, name, type, siteName }: WatchFavourite): ReactNode {
  return (
    <button
      className="favourite"
      aria-label={`Unlock ${name}`}
      onClick={() => runCommand('unlockEntrance', id)}
    >
      <WatchIcon name={ENTRANCE_TYPES[type].icon} />
      <span>
        <b>{name}</b>
        <small>{siteName}</small>
      </span>
      <WatchIcon name="lock-open-variant" size={16} />
    </button>
  );
}

export function WatchScreen(): ReactNode {
  const { state, isSending, result } = useWatchStore();
  if (isSending || !state) return <div className="spinner" role="progressbar" />;
  if (result) return <ResultNotice {...result} />;
  if (state.ringingCalls[0]) return <CallAlert {...state.ringingCalls[0]} />;
  if (!state.isSignedIn) {
    return (
      <Notice icon="account-circle">
        <h1>Signed out</h1>
        <p>Sign in to Foyer on your phone.</p>
      </Notice>
    );
  }
  if (state.favourites.length === 0) {
    return (
      <Notice icon="star">
        <h1>No favourites yet</h1>
        <p>Press and hold an entrance in Foyer on your phone.</p>
      </Notice>
    );
  }
  return state.favourites.map((favourite) => <FavouriteButton key={favourite.id} {...favourite} />);
}
