import type { EntranceSettings } from '@foyer/contract/entranceSettings';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { ApiForm } from '../../hooks/useApiForm';
import { useField } from '../../hooks/useField';
import { getServices } from '../../services';
import type { LocationResult } from '../../services/device';
import { logError } from '../../utils/errors';
import { NumberField } from '../form/NumberField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

// Six decimal places of a degree are about 10 cm.
const COORDINATE_DECIMAL_PLACES = 6;

// The decimal keypads have no minus key.
const COORDINATE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function LocationResultBanner({
  result,
  radiusM,
}: {
  result: LocationResult;
  radiusM: number;
}): ReactNode {
  if (result.status === 'permissionDenied') {
    return (
      <Banner
        tone="error"
        message="Allow Foyer to use your location, or type the position."
        action={{
          label: 'Open settings',
          onPress: () => getServices().permissions.openAppSettings().catch(logError),
        }}
      />
    );
  }
  if (result.status === 'mocked') {
    return <Banner tone="error" message="Turn off mock locations, or type the position." />;
  }
  if (result.status !== 'available') {
    return (
      <Banner
        tone="error"
        message="Your location is unavailable. Turn on location, or type the position."
      />
    );
  }

  const accuracy = `Accurate to about ${Math.ceil(result.location.accuracyM)} m`;
  return result.location.accuracyM > radiusM ? (
    <Banner
      tone="warning"
      message={`${accuracy}, which is more than the radius. Step outside and try again.`}
    />
  ) : (
    <Banner tone="success" message={`${accuracy}.`} />
  );
}

export function LocationCheckFields({ form }: { form: ApiForm<EntranceSettings> }): ReactNode {
  const requireNearbyField = useField(form, 'requireNearby');
  const latitudeField = useField(form, 'lat');
  const longitudeField = useField(form, 'lng');
  const radiusField = useField(form, 'radiusM');
  const [isLocating, setIsLocating] = useState(false);
  const [locationResult, setLocationResult] = useState<LocationResult | null>(null);
  const hasError = [latitudeField, longitudeField, radiusField].some((field) => field.errorMessage);

  async function fillCurrentLocation(): Promise<void> {
    setIsLocating(true);
    const result = await getServices().location.getLocation({ canPrompt: true });
    setIsLocating(false);
    setLocationResult(result);
    if (result.status !== 'available') return;
    latitudeField.onChange(Number(result.location.lat.toFixed(COORDINATE_DECIMAL_PLACES)));
    longitudeField.onChange(Number(result.location.lng.toFixed(COORDINATE_DECIMAL_PLACES)));
  }

  return (
    <>
      <Card>
        <SwitchRow
          title="Location check"
          caption="Phones unlock only near the entrance. This also stops remote unlock during a call."
          {...requireNearbyField}
        />
      </Card>
      {(requireNearbyField.value || hasError) && (
        <>
          <Button
            label="Use my current location"
            icon="crosshairs-gps"
            variant="tonal"
            isLoading={isLocating}
            onPress={fillCurrentLocation}
          />
          {locationResult && (
            <LocationResultBanner result={locationResult} radiusM={radiusField.value} />
          )}
          <NumberField label="Latitude" keyboardType={COORDINATE_KEYBOARD} {...latitudeField} />
          <NumberField label="Longitude" keyboardType={COORDINATE_KEYBOARD} {...longitudeField} />
          <NumberField label="Radius (metres)" hint="From 20 to 500." {...radiusField} />
        </>
      )}
    </>
  );
}
