import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './android-date-time-picker';
import { IosDateTimePicker } from './ios-date-time-picker';

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
