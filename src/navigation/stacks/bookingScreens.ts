import { AdminRoomsScreen } from '../../screens/admin/AdminRoomsScreen';
import { RoomFormScreen } from '../../screens/admin/RoomFormScreen';
import { ApprovalHistoryScreen } from '../../screens/approvals/ApprovalHistoryScreen';
import { BookingDetailScreen } from '../../screens/bookings/BookingDetailScreen';
import { DayBookingsScreen } from '../../screens/bookings/DayBookingsScreen';
import { LabBookingFormScreen } from '../../screens/bookings/LabBookingFormScreen';
import { LabsScreen } from '../../screens/bookings/LabsScreen';
import { LessonFormScreen } from '../../screens/bookings/LessonFormScreen';
import { MyBookingsScreen } from '../../screens/bookings/MyBookingsScreen';
import { PianoRoomsScreen } from '../../screens/bookings/PianoRoomsScreen';
import type { NotificationTargets, ScreenTarget } from '../types';

export const bookingScreens = {
  PianoRooms: PianoRoomsScreen,
  Labs: LabsScreen,
  LabBookingForm: LabBookingFormScreen,
  LessonForm: LessonFormScreen,
  MyBookings: MyBookingsScreen,
  DayBookings: DayBookingsScreen,
  BookingDetail: BookingDetailScreen,
  ApprovalHistory: ApprovalHistoryScreen,
  AdminRooms: AdminRoomsScreen,
  RoomForm: RoomFormScreen,
};

const getBookingTarget = (bookingId: string): ScreenTarget => ({
  name: 'BookingDetail',
  params: { bookingId },
});

export const bookingNotificationTargets: NotificationTargets = {
  labBookingRequested: getBookingTarget,
  labBookingApproved: getBookingTarget,
  labBookingRejected: getBookingTarget,
  labBookingExpired: getBookingTarget,
  bookingCancelled: getBookingTarget,
  bookingCheckedInManually: getBookingTarget,
  bookingNoShow: getBookingTarget,
  bookingNoShowExcused: getBookingTarget,
  pianoBookingBlocked: getBookingTarget,
};
