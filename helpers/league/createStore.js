import { Refusal } from './Refusal.js';

/** Holds the league, applies changes to it, tells subscribers, and hands each new state to `save`. */
export function createStore(initialLeague, save) {
	const listeners = new Set();
	let league = initialLeague;
	let saved = initialLeague;
	let saveFailed = false;
	let saving = Promise.resolve();

	const notify = () => listeners.forEach((listener) => listener());

	// Saves whatever is newest when its turn comes, so quick taps never build up a backlog.
	async function saveNewest() {
		const newest = league;
		if (newest === saved) return;
		const failedBefore = saveFailed;
		try {
			await save(newest);
			saved = newest;
			saveFailed = false;
		} catch {
			saveFailed = true;
		}
		if (saveFailed !== failedBefore) notify();
	}

	/** Saves what is unsaved, after any save under way. */
	function flush() {
		saving = saving.then(saveNewest);
		return saving;
	}

	/** Gives the Refusal if the rules said no. The clock and the coin come from here. */
	function apply(change, input) {
		const before = league;
		try {
			league = change(league, { now: Date.now(), toss: Math.random() < 0.5 ? 'A' : 'B', ...input });
		} catch (error) {
			if (error instanceof Refusal) return error;
			throw error;
		}
		if (league !== before) {
			notify();
			flush();
		}
		return null;
	}

	function subscribe(listener) {
		listeners.add(listener);
		return () => listeners.delete(listener);
	}

	return { apply, flush, subscribe, getLeague: () => league, hasSaveFailed: () => saveFailed };
}
