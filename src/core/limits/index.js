export { getLimitProblem } from './limits'
export { refusePastLimits } from './middleware'
