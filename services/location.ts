import * as Location from 'expo-location';
import { refuse } from '@/domain/errors';
import { snap, type Place } from '@/domain/geo';
import { call } from './api';
import { withinTimeLimit } from './documents';

async function askPosition() {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return null;
  const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return (await withinTimeLimit(fix)).coords;
}

/** The city that the device is in. Its exact position never leaves it. */
export async function locateDevice(): Promise<Place> {
  const position = await askPosition().catch(() => refuse('locationUnknown'));
  if (!position) refuse('locationDenied');
  return call('places.locate', snap({ lat: position.latitude, lng: position.longitude }));
}
