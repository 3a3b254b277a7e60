export * from '../../functions/src'
export {sandboxPurchase} from './sandboxPurchase'
