import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { MyBookingsScreen } from '../../screens/bookings/MyBookingsScreen';
import { PianoRoomsScreen } from '../../screens/bookings/PianoRoomsScreen';
import type { NotificationTargets } from '../types';

export const bookingScreens = {
  PianoRooms: PianoRoomsScreen,
  MyBookings: MyBookingsScreen,
  BookingDetail: BookingDetailScreen,
};

export const bookingNotificationTargets: NotificationTargets = {};
