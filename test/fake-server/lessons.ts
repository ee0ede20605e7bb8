import type { Schema } from '../../src/types/api';
import { addCalendarDays } from '../../src/utils/formatters';

export function registerLessonRoutes(server) {
  function listOccurrences({ roomId, date, startSlot, repeatUntil = date }): Schema<'LessonOccurrence'>[] {
    const occurrences = [];
    for (let day = date; day <= repeatUntil; day = addCalendarDays(day, 7)) {
      occurrences.push({
        date: day,
        state: server.findSlotBooking(roomId, day, startSlot) ? 'reserved' : 'available',
      });
    }
    return occurrences;
  }

  server.route('POST', '/lessons/preview', ({ body }) => ({ occurrences: listOccurrences(body) }));
  server.route('POST', '/lessons', ({ user, body }) => {
    const [firstLesson] = listOccurrences(body)
      .filter(({ date }) => !body.skippedDates.includes(date))
      .map(({ date }) =>
        server.insertBooking(user, {
          ...body,
          date,
          status: 'confirmed',
          isLesson: true,
          purpose: body.title,
        }),
      );
    return server.viewBooking(user, firstLesson);
  });
  server.route('POST', '/bookings/:id/cancel-lesson', ({ user, params, body }) => {
    const lesson = server.getBooking(params.id);
    const laterLessons = server.bookings.filter(booking => booking.isLesson && booking.date > lesson.date);
    for (const booking of [lesson, ...(body.includesLaterWeeks ? laterLessons : [])])
      booking.status = 'cancelled';
    return server.viewBooking(user, lesson);
  });
}
