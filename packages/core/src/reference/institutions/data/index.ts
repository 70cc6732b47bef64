import type { CountryDirectory } from '../institution';
import AE from './ae.json';
import BH from './bh.json';
import DZ from './dz.json';
import EG from './eg.json';
import GB from './gb.json';
import IE from './ie.json';
import IQ from './iq.json';
import JO from './jo.json';
import KW from './kw.json';
import LB from './lb.json';
import LY from './ly.json';
import MA from './ma.json';
import NZ from './nz.json';
import OM from './om.json';
import PS from './ps.json';
import QA from './qa.json';
import SA from './sa.json';
import SD from './sd.json';
import SY from './sy.json';
import TN from './tn.json';
import US from './us.json';
import YE from './ye.json';

export const DIRECTORY_BY_COUNTRY: Readonly<Record<string, CountryDirectory>> = {
  AE,
  BH,
  DZ,
  EG,
  GB,
  IE,
  IQ,
  JO,
  KW,
  LB,
  LY,
  MA,
  NZ,
  OM,
  PS,
  QA,
  SA,
  SD,
  SY,
  TN,
  US,
  YE,
};
