import { COLUMN, optional, type RowOf } from '../../imports';

export const WEEKDAYS = {
  monday: ['1', 'mon', 'mo', 'dushanba', 'du', 'dush', 'душанба', 'понедельник', 'пн', 'пон'],
  tuesday: ['2', 'tue', 'tues', 'tu', 'seshanba', 'se', 'sesh', 'сешанба', 'вторник', 'вт'],
  wednesday: ['3', 'wed', 'we', 'chorshanba', 'ch', 'cho', 'chor', 'чоршанба', 'среда', 'ср'],
  thursday: ['4', 'thu', 'thurs', 'th', 'payshanba', 'pa', 'pay', 'пайшанба', 'четверг', 'чт'],
  friday: ['5', 'fri', 'fr', 'juma', 'ju', 'jum', 'жума', 'пятница', 'пт'],
  saturday: ['6', 'sat', 'sa', 'shanba', 'sh', 'sha', 'shan', 'шанба', 'суббота', 'сб'],
  sunday: ['7', 'sun', 'su', 'yakshanba', 'ya', 'yak', 'якшанба', 'воскресенье', 'вс'],
} as const;

const WEEKS = {
  all: [
    ...['every', 'every week', 'weekly', 'both', '-', 'hammasi', 'barchasi', 'har hafta', 'doimiy'],
    ...['ҳар ҳафта', 'все', 'все недели', 'каждая', 'каждую неделю', 'еженедельно', 'обе'],
  ],
  odd: [
    ...['odd week', 'odd weeks', 'toq', 'toq hafta', 'toq haftalar', 'surat', 'тоқ', 'тоқ ҳафта'],
    ...['нечётная', 'нечётные', 'нечётная неделя', 'нечёт', 'неч', 'числитель', 'верхняя'],
  ],
  even: [
    ...['even week', 'even weeks', 'juft', 'juft hafta', 'juft haftalar', 'maxraj', 'жуфт'],
    ...['чётная', 'чётные', 'чётная неделя', 'чёт', 'знаменатель', 'нижняя', 'жуфт ҳафта'],
  ],
};

const TYPES = {
  lecture: [
    'lec',
    'maʼruza',
    'maʼruza darsi',
    'leksiya',
    'маъруза',
    'лекция',
    'лекции',
    'лек',
    'лк',
  ],
  practice: [
    ...[
      'practical',
      'tutorial',
      'amaliy',
      'amaliyot',
      'amaliy mashgʻulot',
      'amaliy dars',
      'амалий',
    ],
    ...['практика', 'практическое', 'практическое занятие', 'практическая', 'практ', 'пр', 'пз'],
  ],
  lab: [
    ...['laboratory', 'laboratoriya', 'laboratoriya ishi', 'laboratoriya mashgʻuloti', 'tajriba'],
    ...['лаборатория', 'лабораторная', 'лабораторная работа', 'лабораторное', 'лаб', 'лб', 'лр'],
    'лабораторное занятие',
  ],
  seminar: ['sem', 'seminar mashgʻuloti', 'семинар', 'семинарское занятие', 'сем'],
  other: [
    ...['-', 'training', 'consultation', 'exam', 'boshqa', 'trening', 'maslahat', 'konsultatsiya'],
    ...['kurs ishi', 'mustaqil taʼlim', 'nazorat', 'oraliq nazorat', 'yakuniy nazorat', 'imtihon'],
    ...['другое', 'прочее', 'тренинг', 'консультация', 'курсовая работа', 'зачёт', 'экзамен'],
  ],
};

const STATUSES = {
  scheduled: [
    ...['-', 'planned', 'confirmed', 'active', 'held', 'rejalashtirilgan', 'rejada', 'boʻladi'],
    ...['oʻtiladi', 'oʻtildi', 'faol', 'запланировано', 'запланирован', 'запланирована'],
    ...['по расписанию', 'состоится', 'проведено', 'активно'],
  ],
  cancelled: [
    ...['canceled', 'cancel', 'bekor', 'bekor qilindi', 'bekor qilingan', 'boʻlmaydi', 'бекор'],
    ...['бекор қилинди', 'отменено', 'отменён', 'отменена', 'отмена', 'не состоится'],
  ],
};

export const timetableColumns = {
  date: optional(COLUMN.date),
  weekday: {
    type: 'choice',
    optional: true,
    aliases: ['day', 'day of week', 'kun', 'kuni', 'hafta kuni', 'кун', 'день', 'день недели'],
    choices: WEEKDAYS,
  },
  weeks: {
    type: 'choice',
    optional: true,
    aliases: ['week', 'parity', 'hafta', 'haftalar', 'hafta turi', 'неделя', 'недели', 'чётность'],
    choices: WEEKS,
  },
  start: COLUMN.start,
  end: COLUMN.end,
  endDate: { type: 'day', optional: true, aliases: ['tugash sanasi', 'дата окончания'] },
  group: {
    ...optional(COLUMN.group),
    aliases: [...COLUMN.group.aliases, 'groups', 'guruhlar', 'группы'],
  },
  subject: COLUMN.subject,
  type: {
    type: 'choice',
    optional: true,
    aliases: [
      ...['lesson type', 'kind', 'tur', 'turi', 'dars turi', 'mashgʻulot', 'mashgʻulot turi'],
      ...['тури', 'тип', 'тип занятия', 'вид', 'вид занятия', 'вид занятий', 'форма занятия'],
    ],
    choices: TYPES,
  },
  room: COLUMN.room,
  building: {
    type: 'text',
    optional: true,
    aliases: ['bino', 'binosi', 'korpus', 'бино', 'корпус', 'здание', 'учебный корпус'],
  },
  teacher: {
    type: 'text',
    optional: true,
    aliases: [
      ...['teacher name', 'lecturer', 'instructor', 'oʻqituvchi', 'oʻqituvchisi', 'ustoz'],
      ...['oʻqituvchi F.I.Sh.', 'professor-oʻqituvchi', 'ўқитувчи', 'преподаватель', 'препод'],
      ...['Ф.И.О. преподавателя', 'учитель'],
    ],
  },
  subgroup: COLUMN.subgroup,
  semester: optional(COLUMN.semester),
  status: {
    type: 'choice',
    optional: true,
    aliases: ['holat', 'holati', 'ҳолат', 'статус', 'состояние'],
    choices: STATUSES,
  },
  id: {
    type: 'identifier',
    optional: true,
    aliases: ['lesson id', 'source id', 'uid', 'dars id', 'id занятия', 'идентификатор'],
  },
} as const;

export type Row = RowOf<typeof timetableColumns>;
