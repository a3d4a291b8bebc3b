// The navigators use no gestures in a browser, and the gesture library would add 1 MB to the page.
export { View as default } from 'react-native';
