import 'intl-pluralrules';
// Defines the background task, which the system may start without any screen.
import '@/services/pushGateway';
import 'expo-router/entry';
