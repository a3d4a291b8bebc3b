import { Linking, Platform } from 'react-native';

const SEARCH = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

/** Hands a place to the phone's own map app. Rejects when it has none. */
export default function openMaps(place) {
  return Linking.openURL(SEARCH + encodeURIComponent(place));
}
