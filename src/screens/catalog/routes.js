import CatalogImportScreen from './CatalogImportScreen';
import CatalogItemFormScreen from './CatalogItemFormScreen';
import CatalogScreen from './CatalogScreen';

export default [
  {name: 'Catalog', component: CatalogScreen},
  {name: 'CatalogItemForm', component: CatalogItemFormScreen},
  {name: 'CatalogImport', component: CatalogImportScreen},
];
