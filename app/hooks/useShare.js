import { setStringAsync } from 'expo-clipboard';
import shareText from '../platform/shareText';
import useToast from './useToast';

/** Hands text to other apps. `name` says what it is, as in "The address is copied". */
export default function useShare(name) {
  const { show } = useToast();
  async function copy(text) {
    const isCopied = await setStringAsync(text).catch(() => false);
    show(isCopied ? `The ${name} is copied.` : `The ${name} could not be copied.`);
  }
  return {
    copy,
    share: (title, text) =>
      shareText
        ? shareText(title, text).catch(({ message }) =>
            show(`The ${name} could not be shared. ${message}`),
          )
        : copy(text),
  };
}
