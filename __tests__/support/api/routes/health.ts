import { defineRoute } from '../router';

defineRoute('get', '/healthz', () => ({ status: 'ok' }));
