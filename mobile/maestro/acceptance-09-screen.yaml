# Needs a fresh demo server, a phone in English, and someone facing it who follows the prompts.
# Capture is blocked, so the saved exam.png must be blank.
appId: uz.university.portal
name: 'acceptance 09: a screenshot of an exam is blank, and the watermark stays'
---
- launchApp:
    clearState: true
    permissions:
      camera: allow
- tapOn:
    id: login-input
- inputText: '240101'
- tapOn:
    id: password-input
- inputText: demo-parol
- pressKey: Enter
- assertVisible:
    id: today-screen
- openLink: studentportal://exams
- tapOn: '.*Ingliz tili.*'
- tapOn:
    id: begin-exam
- scrollUntilVisible:
    element:
      id: enrol-own-photo
- tapOn:
    id: enrol-own-photo
- extendedWaitUntil:
    visible: 'Your face is now.*'
    timeout: 30000
- tapOn:
    id: start-face-check
- extendedWaitUntil:
    visible:
      id: question-text
    timeout: 60000
- takeScreenshot: exam
- assertVisible:
    id: watermark
