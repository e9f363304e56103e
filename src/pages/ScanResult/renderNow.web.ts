// React would render a mouse move's change after the frame that moves the thumb, and the list would lag by one.
export { flushSync as renderNow } from 'react-dom';
