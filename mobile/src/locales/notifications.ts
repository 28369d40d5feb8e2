import { defineStrings } from './defineStrings';

export const notifications = defineStrings({
  en: {
    markAllRead: 'Mark all as read',
    new: 'New',
    older: 'Show older',
    empty: 'No notifications yet',
    emptyHint: 'Timetable changes, marks and messages will appear here.',
    channel: 'Lessons and deadlines',
  },
  ru: {
    markAllRead: 'Отметить все прочитанными',
    new: 'Новое',
    older: 'Показать более ранние',
    empty: 'Уведомлений пока нет',
    emptyHint: 'Здесь появятся изменения расписания, оценки и сообщения.',
    channel: 'Занятия и сроки',
  },
  uz: {
    markAllRead: 'Hammasini oʻqilgan deb belgilash',
    new: 'Yangi',
    older: 'Oldingilarini koʻrsatish',
    empty: 'Hozircha bildirishnoma yoʻq',
    emptyHint: 'Jadvaldagi oʻzgarishlar, baholar va xabarlar shu yerda chiqadi.',
    channel: 'Darslar va muddatlar',
  },
});
