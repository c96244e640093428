export { FakeServer, Unreachable, type Fault } from './server';
