import { useNavigation } from '@react-navigation/native';
import useRound from '../../hooks/useRound';
import { formatCount } from '../../utils/format';
import Button from '../Button';

/** Opens today's round, and says how many stores are on it. Takes a Button's other props. */
export default function RoundButton(props) {
  const navigation = useNavigation();
  const { size } = useRound().storeIds;
  return (
    <Button
      icon="truck"
      label={size > 0 ? `Today’s round · ${formatCount(size)}` : 'Today’s round'}
      onPress={() => navigation.navigate('Round')}
      {...props}
    />
  );
}
