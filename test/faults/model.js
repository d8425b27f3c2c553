// A plain, slow second account of the rules, which shares no code with the app. Each action gives
// false where the app must refuse it.

const seedOrder = (size) =>
	size === 1 ? [0] : seedOrder(size / 2).flatMap((seed) => [seed, size - 1 - seed]);

function winnerByPoints({ points, rules: { pointsToWin, winByTwo, bestOf } }) {
	const sets = { A: 0, B: 0 };
	let score = { A: 0, B: 0 };
	for (const side of points) {
		score[side] += 1;
		if (score[side] >= pointsToWin && (!winByTwo || Math.abs(score.A - score.B) >= 2)) {
			score = { A: 0, B: 0 };
			if (++sets[side] > bestOf / 2) return side;
		}
	}
	return null;
}

export class Model {
	players = [];
	live = [];
	finished = [];
	tournaments = [];
	created = 0;
	isFull = false;

	record(id) {
		const rated = this.finished.filter(
			(match) => match.kind !== 'walkover' && [match.A, match.B].includes(id),
		);
		const form = rated.map((match) => (match[match.winner] === id ? 'W' : 'L')).join('');
		const run = form.match(/W+$|L+$/)?.[0] ?? '';
		return {
			rating: rated.reduce(
				(rating, { gain }, index) => rating + (form[index] === 'W' ? gain : -gain),
				1000,
			),
			wins: form.replaceAll('L', '').length,
			losses: form.replaceAll('W', '').length,
			streak: run.startsWith('L') ? -run.length : run.length,
			bestStreak: Math.max(...form.split('L').map((wins) => wins.length)),
		};
	}

	resultsOf = (cup) => this.finished.filter((match) => match.cup === cup);

	/** The pairs who are due to play in a tournament. */
	pendingPairs(cup) {
		if (cup.isFinished) return [];
		if (cup.format === 'king_of_hill') {
			return cup.hill.line.length > 1 ? [cup.hill.line.slice(0, 2)] : [];
		}

		const pairs = [];
		const meet = (a, b) => {
			const match = this.resultsOf(cup).find((each) => each.A === a && each.B === b);
			if (!match) pairs.push([a, b]);
			return match?.[match.winner];
		};
		const winnerOf = (slots) => {
			if (slots.length === 1) return slots[0];
			const [a, b] = [slots.slice(0, slots.length / 2), slots.slice(slots.length / 2)].map(
				winnerOf,
			);
			return b === 'bye' ? a : a && b && meet(a, b);
		};
		if (cup.format === 'round_robin') {
			cup.seeds.forEach((a, index) => cup.seeds.slice(index + 1).forEach((b) => meet(a, b)));
		} else {
			winnerOf(
				seedOrder(2 ** Math.ceil(Math.log2(cup.seeds.length))).map(
					(seed) => cup.seeds[seed] ?? 'bye',
				),
			);
		}
		return pairs;
	}

	areActive = (ids) =>
		ids.every((id) => this.players.some((player) => player.id === id && !player.archived));

	name(player, name) {
		if (
			this.players.some(
				(other) => other !== player && other.name.toLowerCase() === name.toLowerCase(),
			)
		) {
			return false;
		}
		if (!this.players.includes(player)) this.players.push(player);
		player.name = name;
	}

	deletePlayer({ id }) {
		if ([...this.live, ...this.finished].some(({ A, B }) => A === id || B === id)) return false;
		if (this.tournaments.some((cup) => cup.hill.entrants.includes(id))) return false;
		this.players = this.players.filter((player) => player.id !== id);
	}

	createTournament(id, format, ids, rules) {
		if (!this.isFull && (this.created >= 3 || format !== 'round_robin' || ids.length > 2)) {
			return false;
		}
		if (ids.length < 2 || !this.areActive(ids)) return false;
		const seeds = [...ids].sort((a, b) => this.record(b).rating - this.record(a).rating || a - b);
		this.tournaments.push({
			id,
			format,
			seeds,
			rules,
			isFinished: false,
			hill: { line: seeds, reign: 0, entrants: seeds },
		});
		this.created += 1;
	}

	finishTournament(cup) {
		cup.isFinished = true;
		this.live = this.live.filter((match) => match.cup !== cup);
	}

	changeQueue(cup, id, type) {
		const { line, reign, entrants } = cup.hill;
		const at = line.indexOf(id);
		const allowed = {
			join: at < 0 && this.areActive([id]),
			leave: at >= 0 && line.length > 1,
			skip: at > 0 && at < line.length - 1,
		};
		const playing = this.live.find((match) => match.cup === cup && [match.A, match.B].includes(id));
		if (cup.format !== 'king_of_hill' || cup.isFinished || !allowed[type] || playing?.points) {
			return false;
		}
		this.remove(playing);
		const others = line.filter((other) => other !== id);
		cup.hill = {
			line: type === 'leave' ? others : [...others, id],
			reign: at === 0 ? 0 : reign,
			entrants: [...entrants, id],
		};
	}

	/** Gives the pair's live match in the tournament, or a new one. */
	start({ id, A, B, rules, cup }) {
		if (!cup && (A === B || !this.areActive([A, B]))) return false;
		const resumed =
			cup && this.live.find((match) => match.cup === cup && match.A === A && match.B === B);
		if (!resumed) this.live.push({ id, A, B, rules, cup, points: '', kind: 'scored' });
		return resumed || this.live.at(-1);
	}

	remove(match) {
		this.live = this.live.filter((other) => other !== match);
		this.finished = this.finished.filter((other) => other !== match);
	}

	finish(match, winner, kind) {
		const [won, lost] = winner === 'A' ? [match.A, match.B] : [match.B, match.A];
		const gap = this.record(won).rating - this.record(lost).rating;
		Object.assign(match, { winner, kind, gain: Math.round(32 / (1 + 10 ** (gap / 400))) });
		this.remove(match);
		this.finished.push(match);

		if (match.cup?.format !== 'king_of_hill') return;
		const { hill } = match.cup;
		match.cup.hill = {
			...hill,
			line: [won, ...hill.line.slice(2), lost],
			reign: won === hill.line[0] ? hill.reign + 1 : 1,
		};
		Object.assign(match, { hillBefore: hill, hillAfter: match.cup.hill });
	}

	point(match, side) {
		if (!this.live.includes(match)) return;
		match.points += side;
		if (winnerByPoints(match)) this.finish(match, side, 'scored');
	}

	rewind(match, confirmed) {
		const { cup } = match;
		const since = [...this.finished.slice(this.finished.indexOf(match) + 1), ...this.live].filter(
			(each) => each.cup === cup,
		);
		const hasBegun = (each) => each.points !== '' || this.finished.includes(each);
		if (cup.format === 'knockout') {
			const next = since.find(({ A, B }) => [A, B].includes(match[match.winner]));
			if (next && hasBegun(next)) return false;
			this.remove(next);
		} else if (cup.format === 'king_of_hill') {
			if (!confirmed && (cup.hill !== match.hillAfter || since.some(hasBegun))) return false;
			cup.hill = match.hillBefore;
			for (const each of since) {
				each.cup = undefined;
				if (!hasBegun(each) || each.kind === 'walkover') this.remove(each);
			}
		}
		cup.isFinished = false;
	}

	undo(match, confirmed) {
		const isFinished = this.finished.includes(match);
		if (isFinished && match.cup && this.rewind(match, confirmed) === false) return false;
		if (match.kind === 'scored') match.points = match.points.slice(0, -1);
		if (!isFinished) return;
		this.remove(match);
		if (match.kind !== 'entered' && match.points) {
			this.live.push(Object.assign(match, { kind: 'scored' }));
		}
	}

	deleteMatch(match) {
		const later = this.finished
			.slice(this.finished.indexOf(match) + 1)
			.flatMap(({ A, B }) => [A, B]);
		if (match.cup || later.includes(match.A) || later.includes(match.B)) return false;
		this.remove(match);
	}

	deleteAll() {
		Object.assign(this, { players: [], live: [], finished: [], tournaments: [] });
	}
}
