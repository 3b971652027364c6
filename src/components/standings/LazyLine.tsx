import { lazy } from 'react'

export const LazyLine = lazy(() => import('./Line'))
