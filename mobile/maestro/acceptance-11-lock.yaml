# Needs the demo server, the phone in English, and a fingerprint or face enrolled.
# Maestro cannot touch the sensor: someone does so at the first and the last prompt.
appId: uz.university.portal
name: 'acceptance 11: the lock asks before any data after two minutes in the background'
---
- launchApp:
    clearState: true
    clearKeychain: true
- tapOn:
    id: login-input
- inputText: '240101'
- tapOn:
    id: password-input
- inputText: demo-parol
- pressKey: Enter
- assertVisible:
    id: today-screen
- openLink: studentportal://settings
- scrollUntilVisible:
    element:
      id: lock-true
- tapOn:
    id: lock-true
- extendedWaitUntil:
    visible:
      id: lock-true
      checked: true
    timeout: 60000
- openLink: studentportal://student-id
- assertVisible: Madina Yoʻldosheva
- pressKey: Home
# Maestro has no sleep, so it waits for something that never comes.
- extendedWaitUntil:
    visible: Two minutes have passed
    timeout: 120000
    optional: true
- launchApp:
    stopApp: false
- assertVisible: Unlock the app|The app is locked|Face ID
- assertNotVisible: Madina Yoʻldosheva
- extendedWaitUntil:
    visible: Madina Yoʻldosheva
    timeout: 60000
