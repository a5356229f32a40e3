export { stopServer as default } from './serverProcess';
