export { default } from '@components/job-status'
