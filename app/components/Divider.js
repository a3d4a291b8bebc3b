import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../theme';

export default function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({ line: { height: 1, backgroundColor: colors.hairline } }),
);
