import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { formatCount, plural } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import LevelBar from '../LevelBar';
import Section from '../Section';
import Text from '../Text';

const FIRST_FLAVORS = 12;

const sum = (totals, field) => totals.reduce((count, each) => count + each[field], 0);

/** What is still to be loaded, by flavor. A flavor keeps its place while it is ticked off. */
export default function LoadCard({ totals }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? totals : totals.slice(0, FIRST_FLAVORS);
  const all = sum(totals, 'total');
  const done = all - sum(totals, 'left');
  return (
    <Card raised testID="load">
      <Section
        title="What to load"
        accessory={
          <Text variant="detail" color="muted">
            {formatCount(done)} of {plural(all, 'slot')} ticked
          </Text>
        }
      >
        <LevelBar percent={(100 * done) / all} />
        <View style={styles.flavors}>
          {shown.map(({ flavorName, left }) => (
            <View key={flavorName} accessible style={[styles.flavor, left === 0 && styles.done]}>
              {left === 0 && <Icon name="check" size={16} color="ok" />}
              <Text variant="detail" style={styles.name}>
                <Text variant="label" color={left === 0 ? 'ok' : 'primary'}>
                  {formatCount(left)} ×
                </Text>{' '}
                {flavorName}
              </Text>
            </View>
          ))}
        </View>
        {shown.length < totals.length && (
          <Button
            variant="plain"
            label={`Show all ${plural(totals.length, 'flavor')}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
    </Card>
  );
}

LoadCard.propTypes = { totals: PropTypes.array.isRequired };

const useStyles = themedStyles(({ tones }) =>
  StyleSheet.create({
    flavors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    flavor: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radius.control,
      backgroundColor: tones.info.soft,
    },
    done: { backgroundColor: tones.ok.soft },
    name: { flexShrink: 1 },
  }),
);
