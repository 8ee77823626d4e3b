import { describeWholeApp } from '@test/support/walk-app'

describeWholeApp('ios')
