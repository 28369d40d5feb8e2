import { defineStrings } from './defineStrings';

export const lock = defineStrings({
  en: {
    title: 'The app is locked',
    prompt: 'Unlock the app',
    unlock: 'Unlock',
    useSensor: 'Use fingerprint or face',
    usePassword: 'Use password',
    notRecognised: 'Not recognised. Try again.',
    passwordLead: 'Enter your university password. Checking it needs a connection.',
    setting: 'App lock',
    on: 'On',
    off: 'Off',
    withBiometrics: 'Asks for your fingerprint or face at launch and after a minute away.',
    withPassword:
      'No fingerprint or face is set up on this device. The lock will ask for your password, which needs a connection.',
  },
  ru: {
    title: 'Приложение заблокировано',
    prompt: 'Разблокировать приложение',
    unlock: 'Разблокировать',
    useSensor: 'По отпечатку или лицу',
    usePassword: 'Ввести пароль',
    notRecognised: 'Не распознано. Попробуйте ещё раз.',
    passwordLead: 'Введите университетский пароль. Для проверки нужен интернет.',
    setting: 'Блокировка приложения',
    on: 'Вкл.',
    off: 'Выкл.',
    withBiometrics: 'Запрашивает отпечаток или лицо при запуске и после минуты в фоне.',
    withPassword:
      'На этом устройстве не настроены отпечаток или лицо. Блокировка запросит пароль, а для этого нужен интернет.',
  },
  uz: {
    title: 'Ilova qulflangan',
    prompt: 'Ilovani ochish',
    unlock: 'Qulfni ochish',
    useSensor: 'Barmoq izi yoki yuz bilan',
    usePassword: 'Parol bilan ochish',
    notRecognised: 'Tanilmadi. Qayta urinib koʻring.',
    passwordLead: 'Universitet parolingizni kiriting. Tekshirish uchun internet kerak.',
    setting: 'Ilova qulfi',
    on: 'Yoqiq',
    off: 'Oʻchiq',
    withBiometrics: 'Ishga tushganda va bir daqiqa fonda turgach, barmoq izi yoki yuzni soʻraydi.',
    withPassword:
      'Bu qurilmada barmoq izi yoki yuz sozlanmagan. Qulf parolni soʻraydi, buning uchun internet kerak.',
  },
});
