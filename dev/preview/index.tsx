import './global.css';
import './src/polyfills';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewServices } from './src/createPreviewServices';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
