import useClient from '../../hooks/useClient';
import useToast from '../../hooks/useToast';
import ButtonRow from './ButtonRow';

const SOUNDS = { critical: 'Play critical tone', routine: 'Play routine tone' };

export default function SoundTest() {
  const { gateway } = useClient().services;
  const toast = useToast();
  const play = (sound) =>
    gateway.playTone(sound).catch(({ message }) => toast.show(`It could not ring. ${message}`));
  const toButton = ([sound, label]) => ({ label, icon: 'volume-2', onPress: () => play(sound) });
  return <ButtonRow buttons={Object.entries(SOUNDS).map(toButton)} />;
}
