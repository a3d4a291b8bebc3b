import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { listAccounts } from '../../utils/compliance';
import { formatCount, plural } from '../../utils/format';
import CheckRow from '../CheckRow';
import SearchBox from '../SearchBox';
import Sheet from '../Sheet';
import Text from '../Text';

const SEARCHABLE_FROM = 9;
const MOST_SHOWN = 40;

export default function AccountSheet({ assessments, chosenId, onChoose, onClose }) {
  const [search, setSearch] = useState('');
  const accounts = listAccounts(assessments, search);
  const hidden = accounts.length - MOST_SHOWN;
  const row = (account, name, machines) => (
    <CheckRow
      key={account?.accountId ?? ''}
      role="radio"
      label={name}
      checked={account?.accountId === chosenId}
      onChange={() => onChoose(account)}
    >
      <Text variant="strong">{name}</Text>
      <Text variant="detail" color="muted">
        {plural(machines, 'machine')}
      </Text>
    </CheckRow>
  );
  return (
    <Sheet title="Account" onClose={onClose}>
      {(search !== '' || accounts.length >= SEARCHABLE_FROM) && (
        <SearchBox label="Search accounts" value={search} onChange={setSearch} />
      )}
      <View role="radiogroup" aria-label="Account">
        {row(null, 'All accounts', assessments.length)}
        {accounts.slice(0, MOST_SHOWN).map((each) => row(each, each.accountName, each.machines))}
      </View>
      {hidden > 0 && <Text color="muted">Search to find the other {formatCount(hidden)}.</Text>}
    </Sheet>
  );
}

AccountSheet.propTypes = {
  assessments: PropTypes.array.isRequired,
  chosenId: PropTypes.string,
  onChoose: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
