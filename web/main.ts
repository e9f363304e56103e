/// <reference lib="dom" />
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../src/App';

createRoot(document.getElementById('root')!).render(createElement(App));
