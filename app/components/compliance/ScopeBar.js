import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLayout from '../../hooks/useLayout';
import { radius, space, themedStyles } from '../../theme';
import { searchOf } from '../../utils/machineList';
import Chip from '../Chip';
import IconButton from '../IconButton';
import SearchBox from '../SearchBox';
import AccountSheet from './AccountSheet';

/** The search box and, for a user with several accounts, the choice of one. `children` end the row. */
export default function ScopeBar({ assessments, scope, onChange, children }) {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const firstAccountId = assessments[0]?.machine.accountId;
  const hasAccounts = assessments.some(({ machine }) => machine.accountId !== firstAccountId);
  const choose = (account) => {
    setIsChoosing(false);
    onChange({ ...scope, account });
  };
  return (
    <View>
      <View style={styles.bar}>
        <SearchBox
          label="Search by machine, store or account"
          placeholder={useLayout().isWide ? 'Machine, store or account' : 'Search'}
          value={scope.search}
          onChange={(search) => onChange({ ...scope, search })}
          onFocus={() => searchOf(assessments)}
          style={styles.search}
        />
        {hasAccounts && (
          <IconButton
            icon="filter"
            label="Filter by account"
            onPress={() => setIsChoosing(true)}
            style={styles.filter}
          />
        )}
        {children}
      </View>
      {scope.account && (
        <View style={styles.chip}>
          <Chip removable label={scope.account.accountName} onPress={() => choose(null)} />
        </View>
      )}
      {isChoosing && (
        <AccountSheet
          assessments={assessments}
          chosenId={scope.account?.accountId}
          onChoose={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

ScopeBar.propTypes = {
  assessments: PropTypes.array.isRequired,
  scope: PropTypes.shape({ search: PropTypes.string, account: PropTypes.object }).isRequired,
  onChange: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const useStyles = themedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    search: { flex: 1 },
    filter: {
      width: 48,
      height: 48,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    chip: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.xs, marginBottom: -4 },
  }),
);
