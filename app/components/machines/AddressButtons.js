import PropTypes from 'prop-types';
import useShare from '../../hooks/useShare';
import openMaps from '../../platform/openMaps';
import shareText from '../../platform/shareText';
import IconButton from '../IconButton';

/** Copies a store's address, or hands it to a map app. A browser offers its share sheet instead. */
export default function AddressButtons({ machine: { siteName, accountName, storeNumber } }) {
  const { copy, share } = useShare('address');
  if (!siteName) return null;
  const store = `store #${storeNumber}`;
  const shareAddress = () => share(accountName, siteName);
  return (
    <>
      <IconButton icon="copy" label={`Copy address of ${store}`} onPress={() => copy(siteName)} />
      {openMaps && (
        <IconButton
          icon="navigation"
          label={`Directions to ${store}`}
          onPress={() => openMaps(siteName).catch(shareAddress)}
        />
      )}
      {!openMaps && shareText && (
        <IconButton icon="share" label={`Share address of ${store}`} onPress={shareAddress} />
      )}
    </>
  );
}

AddressButtons.propTypes = { machine: PropTypes.object.isRequired };
