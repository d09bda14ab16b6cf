// renderApp is imported from its own module, because it loads every screen.
export {apiMock, buildPage, deferResponse, getRequestBodies} from './api';
export {renderScreen} from './renderScreen';
export {buildLocalFile, createTestServices} from './services';
export {buildTokens, ORGANIZATION, USER} from './session';
