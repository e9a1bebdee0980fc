import { readFileSync } from 'node:fs';
import { createHash } from 'node:crypto';
import { finish } from '@shooting/domain/steps';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { guessDisciplineByName } from '@shooting/files/cards/discipline-names';
import { guessLayout } from '@shooting/files/sheet/guess-layout';
import { readSessions } from '@shooting/files/sheet/read-sessions';
import { readPurchases } from '@shooting/files/sheet/read-purchases';
import { readFile } from '@shooting/files/read-file';
const bytes = new Uint8Array(readFileSync(process.argv[2]!)); const today='2027-01-01';
const p=(x:unknown)=>console.log(JSON.stringify(x));
const h=(x:unknown)=>createHash('md5').update(JSON.stringify(x)).digest('hex').slice(0,5);
readFile({name:'file',size:bytes.length,readBytes:async()=>bytes},today).then((f:any)=>{
 const bad:any[]=[];
 if(f.kind==='sheets') for(const t of f.tables){const l=guessLayout(t.rows,'day-first');
  const r:any=l.kind==='purchases'?finish(readPurchases(t,l,today)):finish(readSessions(t,l,{today,findDiscipline:n=>BUILT_IN_CATALOGUE.find(guessDisciplineByName(n))}));
  r.items.forEach(({row,discipline,...x}:any)=>p({d:discipline?.code,...x})); bad.push(...r.problems);}
 else if(f.kind==='cards'){ f.cards.forEach((c:any)=>p([f.format,c.id,c.disciplineCode,c.clockMs,c.shots.length,'v',h(c.shots.map((s:any)=>[s.value,s.isX,s.isWarmup])),'xy',h(c.shots.map((s:any)=>[s.xMm,s.yMm])),'all',h(c.shots)])); bad.push(...(f.refused??[]).map((r:any)=>r.problem));}
 else p([f.records.length,f.invalidCount]);
 if(bad.length){console.error('refused '+JSON.stringify(bad[0]));process.exit(1)}
},e=>{if(e.name!=='FileError')throw e;console.error(e.message.slice(0,110));process.exit(1)});
