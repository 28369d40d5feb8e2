# Needs a fresh demo server and an Android phone in English: Maestro has no airplane mode on iOS.
appId: uz.university.portal
name: 'acceptance 04: answers given in airplane mode are saved on reconnecting'
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp:
    clearState: true
- tapOn:
    id: login-input
- inputText: '240101'
- tapOn:
    id: password-input
- inputText: demo-parol
- pressKey: Enter
- assertVisible:
    id: today-screen
- openLink: studentportal://subjects
- tapOn: Biofizika
- tapOn:
    id: topic-open-2
- scrollUntilVisible:
    element:
      id: start-test
- tapOn:
    id: start-test
- tapOn:
    id: confirm-button
- assertVisible:
    id: question-text
- setAirplaneMode: enabled
- repeat:
    times: 3
    commands:
      - tapOn:
          id: option-b
      - assertVisible: Saving…
      - tapOn:
          id: next-question
- setAirplaneMode: disabled
- extendedWaitUntil:
    visible: 'Question 3 of 5: Saved'
    timeout: 60000
- assertVisible: 'Question 1 of 5: Saved'
- assertVisible: 'Question 2 of 5: Saved'
