import { BadNewsCheck } from './bad-news';
import { EditCheck } from './edits';
import { Findings } from './findings';
import { GateCheck } from './gates';
import { OverwriteCheck } from './overwrites';
import { RefusalCheck } from './refusals';
import { ScopeCheck } from './scope';

/** Compares the diary with the server's records before and after each request. It calls none of the product's rules. */
export class Auditor {
  findings;
  gates;
  badNews;
  scope;
  overwrites;
  refusals;
  edits;

  constructor(private diary) {
    this.findings = new Findings(diary);
    this.gates = new GateCheck(this.findings);
    this.badNews = new BadNewsCheck(this.findings);
    this.scope = new ScopeCheck(this.findings);
    this.overwrites = new OverwriteCheck(this.findings, diary);
    this.refusals = new RefusalCheck(this.findings, diary, this.overwrites);
    this.edits = new EditCheck(this.findings, diary);
  }

  /** The app has been asked to save a deed. */
  done(deed, unsaved) {
    deed.savedAt = this.diary.tick();
    this.diary.note(deed.state, deed);
    this.badNews.done(deed);
    this.gates.done(deed, unsaved);
    this.refusals.done(deed);
  }

  /** @param arrival a `request` that `person` sent at `sentAt`, its `reply`, and every unit `before` and `after` it. */
  arrived(arrival) {
    const { request, reply, person } = arrival;
    this.diary.note(person.id, request.method, request.path, reply.status, reply.body.code, request.body);
    if (reply.status >= 500) this.findings.fault('server', `${request.path} was answered with ${reply.status}`);
    const deeds = this.diary.carriedBy(request);
    // A refusal is judged on the answers that stood before this request, so it comes before the overwrites.
    for (const check of [this.scope, this.gates, this.badNews, this.refusals, this.overwrites, this.edits])
      check.arrived({ ...arrival, deeds });
  }

  /** Gives a function that forgets what the server has done since, as a restore does. */
  backup() {
    const undos = [this.badNews, this.overwrites, this.edits].map((check) => check.backup());
    return () => {
      for (const undo of undos) undo();
      this.refusals.restores = true;
    };
  }
}
