import abacus from '@lobehub/fluent-emoji-3d/assets/1f9ee.webp';
import airplane from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import ant from '@lobehub/fluent-emoji-3d/assets/1f41c.webp';
import antenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import balletShoes from '@lobehub/fluent-emoji-3d/assets/1fa70.webp';
import balloon from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import bank from '@lobehub/fluent-emoji-3d/assets/1f3e6.webp';
import barberPole from '@lobehub/fluent-emoji-3d/assets/1f488.webp';
import basket from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';
import bathtub from '@lobehub/fluent-emoji-3d/assets/1f6c1.webp';
import bed from '@lobehub/fluent-emoji-3d/assets/1f6cf-fe0f.webp';
import beer from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import biceps from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import bicycle from '@lobehub/fluent-emoji-3d/assets/1f6b2.webp';
import bolt from '@lobehub/fluent-emoji-3d/assets/1f529.webp';
import bone from '@lobehub/fluent-emoji-3d/assets/1f9b4.webp';
import books from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import boxingGlove from '@lobehub/fluent-emoji-3d/assets/1f94a.webp';
import brain from '@lobehub/fluent-emoji-3d/assets/1f9e0.webp';
import brick from '@lobehub/fluent-emoji-3d/assets/1f9f1.webp';
import briefcase from '@lobehub/fluent-emoji-3d/assets/1f4bc.webp';
import broom from '@lobehub/fluent-emoji-3d/assets/1f9f9.webp';
import building from '@lobehub/fluent-emoji-3d/assets/1f3e2.webp';
import bulb from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import candle from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import car from '@lobehub/fluent-emoji-3d/assets/1f697.webp';
import carFront from '@lobehub/fluent-emoji-3d/assets/1f698.webp';
import cart from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import cat from '@lobehub/fluent-emoji-3d/assets/1f431.webp';
import chart from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import checkMark from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import cityscape from '@lobehub/fluent-emoji-3d/assets/1f3d9-fe0f.webp';
import classicalBuilding from '@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp';
import clipboard from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import coffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import construction from '@lobehub/fluent-emoji-3d/assets/1f3d7-fe0f.webp';
import couch from '@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import desktop from '@lobehub/fluent-emoji-3d/assets/1f5a5-fe0f.webp';
import dog from '@lobehub/fluent-emoji-3d/assets/1f436.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/2709-fe0f.webp';
import faucet from '@lobehub/fluent-emoji-3d/assets/1f6b0.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f420.webp';
import flag from '@lobehub/fluent-emoji-3d/assets/1f6a9.webp';
import fountainPen from '@lobehub/fluent-emoji-3d/assets/1f58b-fe0f.webp';
import framedPicture from '@lobehub/fluent-emoji-3d/assets/1f5bc-fe0f.webp';
import gardenHouse from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import gift from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import glasses from '@lobehub/fluent-emoji-3d/assets/1f453.webp';
import globe from '@lobehub/fluent-emoji-3d/assets/1f30d.webp';
import graduationCap from '@lobehub/fluent-emoji-3d/assets/1f393.webp';
import guitar from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import hammer from '@lobehub/fluent-emoji-3d/assets/1f528.webp';
import handshake from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import headphones from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/231b.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import inbox from '@lobehub/fluent-emoji-3d/assets/1f4e5.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import laptop from '@lobehub/fluent-emoji-3d/assets/1f4bb.webp';
import lipstick from '@lobehub/fluent-emoji-3d/assets/1f484.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import lotus from '@lobehub/fluent-emoji-3d/assets/1fab7.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import megaphone from '@lobehub/fluent-emoji-3d/assets/1f4e3.webp';
import memo from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import microphone from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import motorcycle from '@lobehub/fluent-emoji-3d/assets/1f3cd-fe0f.webp';
import musicNotes from '@lobehub/fluent-emoji-3d/assets/1f3b6.webp';
import nailPolish from '@lobehub/fluent-emoji-3d/assets/1f485.webp';
import paella from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import paintbrush from '@lobehub/fluent-emoji-3d/assets/1f58c-fe0f.webp';
import palette from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import parcel from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import pawPrints from '@lobehub/fluent-emoji-3d/assets/1f43e.webp';
import pencil from '@lobehub/fluent-emoji-3d/assets/270f-fe0f.webp';
import pickup from '@lobehub/fluent-emoji-3d/assets/1f6fb.webp';
import pill from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import plug from '@lobehub/fluent-emoji-3d/assets/1f50c.webp';
import poodle from '@lobehub/fluent-emoji-3d/assets/1f429.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import pottedPlant from '@lobehub/fluent-emoji-3d/assets/1fab4.webp';
import printer from '@lobehub/fluent-emoji-3d/assets/1f5a8-fe0f.webp';
import ramen from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import ring from '@lobehub/fluent-emoji-3d/assets/1f48d.webp';
import ruler from '@lobehub/fluent-emoji-3d/assets/1f4d0.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import saw from '@lobehub/fluent-emoji-3d/assets/1fa9a.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import school from '@lobehub/fluent-emoji-3d/assets/1f3eb.webp';
import scissors from '@lobehub/fluent-emoji-3d/assets/2702-fe0f.webp';
import scooter from '@lobehub/fluent-emoji-3d/assets/1f6f5.webp';
import shield from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import shirt from '@lobehub/fluent-emoji-3d/assets/1f455.webp';
import shoe from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import shoppingBags from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import speechBubble from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import sponge from '@lobehub/fluent-emoji-3d/assets/1f9fd.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import store from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import suv from '@lobehub/fluent-emoji-3d/assets/1f699.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import tag from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import taxi from '@lobehub/fluent-emoji-3d/assets/1f695.webp';
import teddyBear from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import thermometer from '@lobehub/fluent-emoji-3d/assets/1f321-fe0f.webp';
import thread from '@lobehub/fluent-emoji-3d/assets/1f9f5.webp';
import tickets from '@lobehub/fluent-emoji-3d/assets/1f39f-fe0f.webp';
import toolbox from '@lobehub/fluent-emoji-3d/assets/1f9f0.webp';
import tooth from '@lobehub/fluent-emoji-3d/assets/1f9b7.webp';
import trafficLight from '@lobehub/fluent-emoji-3d/assets/1f6a6.webp';
import tree from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import truck from '@lobehub/fluent-emoji-3d/assets/1f69a.webp';
import tulip from '@lobehub/fluent-emoji-3d/assets/1f337.webp';
import umbrella from '@lobehub/fluent-emoji-3d/assets/2602-fe0f.webp';
import wastebasket from '@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp';
import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import wheel from '@lobehub/fluent-emoji-3d/assets/1f6de.webp';
import windowPane from '@lobehub/fluent-emoji-3d/assets/1fa9f.webp';
import wine from '@lobehub/fluent-emoji-3d/assets/1f377.webp';
import worldMap from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import wrench from '@lobehub/fluent-emoji-3d/assets/1f527.webp';

export const ILLUSTRATIONS = {
  abacus,
  airplane,
  ant,
  antenna,
  balletShoes,
  balloon,
  bank,
  barberPole,
  basket,
  bathtub,
  bed,
  beer,
  bell,
  biceps,
  bicycle,
  bolt,
  bone,
  books,
  boxingGlove,
  brain,
  brick,
  briefcase,
  broom,
  building,
  bulb,
  burger,
  calendar,
  camera,
  candle,
  car,
  carFront,
  cart,
  cat,
  chart,
  checkMark,
  cityscape,
  classicalBuilding,
  clipboard,
  cloud,
  coffee,
  compass,
  construction,
  couch,
  croissant,
  desktop,
  dog,
  envelope,
  faucet,
  fish,
  flag,
  fountainPen,
  framedPicture,
  gardenHouse,
  gift,
  glasses,
  globe,
  graduationCap,
  guitar,
  hammer,
  handshake,
  headphones,
  heart,
  hourglass,
  house,
  iceCream,
  inbox,
  key,
  laptop,
  lipstick,
  lock,
  lotus,
  magnifier,
  megaphone,
  memo,
  microphone,
  motorcycle,
  musicNotes,
  nailPolish,
  paella,
  paintbrush,
  palette,
  parcel,
  partyPopper,
  pawPrints,
  pencil,
  pickup,
  pill,
  pizza,
  plate,
  plug,
  poodle,
  popcorn,
  pottedPlant,
  printer,
  ramen,
  ring,
  ruler,
  salad,
  saw,
  scales,
  school,
  scissors,
  scooter,
  shield,
  shirt,
  shoe,
  shoppingBags,
  sparkles,
  speechBubble,
  sponge,
  star,
  stethoscope,
  store,
  suv,
  taco,
  tag,
  taxi,
  teddyBear,
  thermometer,
  thread,
  tickets,
  toolbox,
  tooth,
  trafficLight,
  tree,
  truck,
  tulip,
  umbrella,
  wastebasket,
  wavingHand,
  wheel,
  windowPane,
  wine,
  worldMap,
  wrench,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** A newer server can name a category icon that this version of the app does not bundle. */
export function getIllustrationName(icon: string): IllustrationName {
  return icon in ILLUSTRATIONS ? (icon as IllustrationName) : 'store';
}
