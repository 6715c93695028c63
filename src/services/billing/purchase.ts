import { z } from 'zod';
import { keys, readRecord, writeRecord } from '../storage/records';
import { PRODUCT_ID, type Billing } from './billing';
import { standInStore } from './stand-in-store';

/** The store in use. A real one replaces the stand-in here. */
export const billing: Billing = standInStore;

const purchaseSchema = z.object({ productId: z.string(), owned: z.boolean(), verifiedAt: z.int() });

export const loadPurchase = () => readRecord(keys.purchase, purchaseSchema);

export const cachePurchase = (owned: boolean) =>
  writeRecord(keys.purchase, purchaseSchema, { productId: PRODUCT_ID, owned, verifiedAt: Date.now() });
