import './global.css';
import { registerRootComponent } from 'expo';
import { RungApp } from './app/rung-app';

registerRootComponent(RungApp);
