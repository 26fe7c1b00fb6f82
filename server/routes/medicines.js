import { MEDICINE_NAME_LENGTH } from '@cradlenote/core/validation/entry.js';
import * as shape from '@cradlenote/core/validation/shapes.js';
import { searchMedicines } from '../services/medicines.js';
import { reader } from '../validate.js';

const readSearch = reader({ q: shape.text(MEDICINE_NAME_LENGTH).default('') });

export const medicineRoutes = (app) => {
  app.get('/medicines', ({ query }, response) =>
    response.json(searchMedicines(readSearch(query).q)),
  );
};
