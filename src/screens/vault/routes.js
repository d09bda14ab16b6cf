import DocumentDetailScreen from './DocumentDetailScreen';
import DocumentEditScreen from './DocumentEditScreen';
import DocumentFormScreen from './DocumentFormScreen';
import DocumentVersionScreen from './DocumentVersionScreen';
import DocumentViewerScreen from './DocumentViewerScreen';

export default [
  {name: 'DocumentDetail', component: DocumentDetailScreen},
  {name: 'DocumentEdit', component: DocumentEditScreen},
  {name: 'DocumentForm', component: DocumentFormScreen},
  {name: 'DocumentVersion', component: DocumentVersionScreen},
  {name: 'DocumentViewer', component: DocumentViewerScreen},
];
