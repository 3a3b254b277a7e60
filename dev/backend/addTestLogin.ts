import {TEST_LOGIN} from './demoProject'
import {openDemoCloud} from './openDemoCloud'

void openDemoCloud()
  .createAccount(TEST_LOGIN.email, TEST_LOGIN.password)
  .then(() => console.log(`Test login: ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`))
