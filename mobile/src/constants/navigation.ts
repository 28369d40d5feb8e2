export const TABS = [
  { route: 'index', name: 'today', icon: 'today' },
  { route: 'subjects', name: 'subjects', icon: 'book' },
  { route: 'assignments', name: 'assignments', icon: 'document-text' },
  { route: 'attendance', name: 'attendance', icon: 'checkmark-done' },
  { route: 'more', name: 'more', icon: 'grid' },
] as const;

export const MORE_ENTRIES = [
  { href: '/notifications', name: 'notifications', icon: 'notifications-outline' },
  { href: '/chat', name: 'chat', icon: 'chatbubbles-outline' },
  { href: '/exams', name: 'exams', icon: 'school-outline' },
  { href: '/grades', name: 'grades', icon: 'ribbon-outline' },
  { href: '/payments', name: 'payments', icon: 'card-outline' },
  { href: '/retakes', name: 'retakes', icon: 'refresh-outline' },
  { href: '/student-id', name: 'studentId', icon: 'qr-code-outline' },
  { href: '/settings', name: 'settings', icon: 'settings-outline' },
] as const;
