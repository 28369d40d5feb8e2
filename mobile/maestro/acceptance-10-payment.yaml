# Needs a fresh demo server, and the phone in English.
appId: uz.university.portal
name: 'acceptance 10: the checkout opens over the app and returns to a paid invoice'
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
- openLink: studentportal://payments
- tapOn:
    id: invoice-row
- tapOn:
    id: pay-payme
- assertVisible: Payme sandbox
- tapOn: Pay
# A browser may want a tap before it hands over to an app.
- tapOn:
    text: Back to the app
    optional: true
- assertVisible:
    id: open-receipt
- assertNotVisible:
    id: pay-payme
