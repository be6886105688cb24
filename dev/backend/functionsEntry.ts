import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';
import { LOOPBACK_HOST } from './addresses';
import { createDevServices } from './devServices';

const app = initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(app),
  secrets: [],
  createServices: () => createDevServices(app, process.env.DEV_BACKEND_HOST ?? LOOPBACK_HOST),
});
