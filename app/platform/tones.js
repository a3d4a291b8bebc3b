export default {
  critical: require('../assets/sounds/critical.wav'),
  routine: require('../assets/sounds/routine.wav'),
};
