import messages from './messages.js';
import notifications from './notifications.js';
import refusals from './refusals.js';
import statement from './statement.js';
import validation from './validation.js';

export default { messages, notifications, refusals, statement, validation };
