import { InteractionManager } from 'react-native';

// In a browser, FlatList adds rows only when the page is idle. On a slow computer a turning spinner
// keeps it from ever being so, and the list stops short. With a deadline, it uses timers.
InteractionManager.setDeadline(50);
