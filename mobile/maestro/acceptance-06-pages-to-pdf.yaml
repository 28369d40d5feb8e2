# Needs the demo server, the phone in English, and a camera. It runs expo-print, the phone's PDF maker.
appId: uz.university.portal
name: 'acceptance 06: three photographed pages are submitted as one PDF'
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions:
      all: allow
- tapOn:
    id: login-input
- inputText: '240102'
- tapOn:
    id: password-input
- inputText: demo-parol
- pressKey: Enter
- assertVisible:
    id: today-screen
- openLink: studentportal://assignments
- tapOn: '.*Aniq integrallar.*'
- tapOn:
    id: open-editor
- tapOn:
    id: open-camera
- evalScript: ${output.taken = 0}
- repeat:
    times: 3
    commands:
      - tapOn:
          id: shutter
          enabled: true
      - evalScript: ${output.taken += 1}
      - assertVisible: 'Pages: ${output.taken} of 20'
- tapOn:
    id: camera-done
- tapOn:
    id: submit-work
- extendedWaitUntil:
    visible:
      id: submission
    timeout: 60000
- assertVisible: '.*Handwritten work, 3 pages.pdf.*'
- assertVisible: Submitted
# The stored PDF opens in the system's viewer. The picture should show upright A4 sheets.
- tapOn: '.*Handwritten work, 3 pages.pdf.*'
- waitForAnimationToEnd
- takeScreenshot: acceptance-06-pdf
