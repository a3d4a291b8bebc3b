import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'vmm/server';

export default {
  isEditable: true,
  /** The address last signed in to, or the one that the app was built with. */
  read: async () => (await AsyncStorage.getItem(KEY)) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  write: (address) => AsyncStorage.setItem(KEY, address),
};
