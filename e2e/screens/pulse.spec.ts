import {auditScreen} from '../support/auditScreen'
import {describeDevices} from '../support/describeDevices'
import {test} from '../support/test'

describeDevices(settings => {
  test('the screens of a pulse check pass the audit', async ({app, page}) => {
    await app.launch({settings, history: {days: 21}})
    await app.openTab('Pulse')
    await app.expectText('Latest reading')
    await auditScreen(page, 'pulse-tab')
    await app.setSimulation({speed: 0})
    await app.tap('Measure pulse')
    await auditScreen(page, 'pulse-instruction')
    await app.tap('Start')
    await app.expectText('to go')
    await app.advanceTime(14_000)
    await auditScreen(page, 'pulse-measuring')
    await app.advanceTime(12_000)
    await app.expectText('your usual range')
    await auditScreen(page, 'pulse-result')
  })

  test('empty, rejected and denied pulse screens pass the audit', async ({app, page}) => {
    await app.launch({settings, simulation: {cameraError: 'inUse'}})
    await app.openTab('Pulse')
    await app.expectText('No readings yet')
    await auditScreen(page, 'pulse-empty')
    await app.tap('Measure pulse', 'Start')
    await app.expectText('The camera is in use')
    await auditScreen(page, 'pulse-error')
    await app.setSimulation({deniedPermissions: ['camera']})
    await app.expectText('The camera is off for Lullwake')
    await auditScreen(page, 'pulse-denied')
  })

  test('a missing finger and an irregular pulse pass the audit', async ({app, page}) => {
    await app.launch({settings, simulation: {speed: 0, fingertip: {bpm: 60, shape: 'pulse', faults: ['irregular']}}})
    await app.openTab('Pulse')
    await app.tap('Measure pulse', 'Start')
    await app.expectText('to go')
    await app.advanceTime(29_000)
    await app.expectText('The beats varied too much to count')
    await auditScreen(page, 'pulse-rejected')
    await app.setSimulation({fingertip: {bpm: 60, shape: 'pulse', faults: ['noFinger']}})
    await app.tap('Retry')
    await app.expectText('to go')
    await app.advanceTime(3000)
    await auditScreen(page, 'pulse-no-finger')
  })
})
